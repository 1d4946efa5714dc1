import { useState, type ComponentProps, type ReactElement } from 'react';

import {
  createDirectoryEntry,
  updateDirectoryEntry,
  type DirectoryEntry,
  type DirectoryEntryRequest,
} from '../../api/generated';
import { getErrorCode, getErrorMessage } from '../api-errors';
import { Field } from '../components/Field';
import { FormDialog } from '../components/FormDialog';
import { Notice } from '../components/Notice';
import { formatPhoneNumber } from '../formatting';
import { buildEntryRequest, COORDINATES_PATTERN } from './entry-form';
import { getEntryType, PROVINCES, TYPE_LABELS, type ServiceType } from './labels';
import { useEntryMutation } from './use-entry-mutation';

const MAX_TEXT_LENGTH = 200;
const FIELD_ERROR_CODES = ['service_phone_invalid', 'service_town_invalid', 'service_coordinates_invalid'];

interface EntryFormDialogProps {
  /** Undefined for a new entry. */
  entry?: DirectoryEntry;
  onDone: (message: string) => void;
  onClose: () => void;
}

type TextFieldProps = Omit<ComponentProps<typeof Field>, 'children'> & ComponentProps<'input'>;

function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      {(props) => (
        <input
          {...props}
          {...inputProps}
          maxLength={MAX_TEXT_LENGTH}
          autoComplete="off"
          data-testid={`entry-${inputProps.name}-input`}
        />
      )}
    </Field>
  );
}

export function EntryFormDialog({ entry, onDone, onClose }: EntryFormDialogProps): ReactElement {
  const [type, setType] = useState<ServiceType>(entry ? getEntryType(entry) : 'counselling');
  const isShelter = type === 'shelter';
  const mutation = useEntryMutation(
    (body: DirectoryEntryRequest) =>
      entry ? updateDirectoryEntry({ path: { service_id: entry.id }, body }) : createDirectoryEntry({ body }),
    (saved) =>
      onDone(
        `${saved.name} is saved${saved.locationPrecision === 'town' ? ', with its town only and no pin' : ''}.`,
      ),
  );
  const errorCode = getErrorCode(mutation.error) ?? '';
  const getFieldError = (field: string): string | undefined =>
    errorCode === `service_${field}_invalid` ? `Not saved: ${getErrorMessage(mutation.error)}.` : undefined;

  return (
    <FormDialog
      title={entry ? 'Edit service' : 'Add a service'}
      submitLabel="Save"
      mutation={{
        isPending: mutation.isPending,
        error: FIELD_ERROR_CODES.includes(errorCode) ? null : mutation.error,
      }}
      onSubmit={(form) => mutation.mutate(buildEntryRequest(form))}
      onClose={onClose}
    >
      <TextField name="name" label="Name" required defaultValue={entry?.name} />
      <div className="directory-field-pair">
        <Field label="Type">
          {(props) => (
            <select
              {...props}
              name="type"
              value={type}
              onChange={(event) => setType(event.target.value as ServiceType)}
              data-testid="entry-type-select"
            >
              {Object.entries(TYPE_LABELS).map(([value, label]) => (
                <option key={value} value={value}>
                  {label}
                </option>
              ))}
            </select>
          )}
        </Field>
        <Field label="Province">
          {(props) => (
            <select
              {...props}
              name="province"
              required
              defaultValue={entry?.province ?? ''}
              data-testid="entry-province-select"
            >
              <option value="">Choose…</option>
              {PROVINCES.map((province) => (
                <option key={province}>{province}</option>
              ))}
            </select>
          )}
        </Field>
      </div>
      <TextField
        name="town"
        label="Town"
        required={isShelter}
        defaultValue={entry?.town ?? ''}
        error={getFieldError('town')}
      />
      {isShelter ? (
        <Notice tone="warning">
          Only a shelter’s town is stored. Name the town, not the suburb, and put no address in any field.
        </Notice>
      ) : (
        <div className="directory-field-pair">
          <TextField name="address" label="Address" defaultValue={entry?.address ?? ''} />
          <TextField
            name="coordinates"
            label="Latitude, longitude"
            hint="Such as -26.2041, 28.0473"
            pattern={COORDINATES_PATTERN}
            defaultValue={entry?.locationPrecision === 'exact' ? `${entry.lat}, ${entry.lng}` : ''}
            error={getFieldError('coordinates')}
          />
        </div>
      )}
      <div className="directory-field-pair">
        <TextField
          name="phone"
          type="tel"
          label={isShelter ? 'Its own public number' : 'Phone'}
          hint={isShelter ? 'If empty, Call dials the shelter helpline' : undefined}
          defaultValue={formatPhoneNumber(entry?.phone ?? '')}
          error={getFieldError('phone')}
        />
        <TextField
          name="hours"
          label="Hours"
          hint="Write 24h if it never closes"
          defaultValue={entry?.hours ?? ''}
        />
      </div>
      <label className="choice">
        <input type="checkbox" name="isConfirmed" data-testid="entry-confirmed-checkbox" />
        <span>
          I checked these details with the service
          <span className="muted">Otherwise the app shows it as not verified.</span>
        </span>
      </label>
    </FormDialog>
  );
}
