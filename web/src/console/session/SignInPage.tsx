import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type SubmitEvent } from 'react';

import { signInStaffMutation } from '../../api/generated/@tanstack/react-query.gen';
import { getErrorMessage } from '../api-errors';
import { Brand } from '../components/Brand';
import { Button } from '../components/Button';
import { Field } from '../components/Field';
import { Notice } from '../components/Notice';
import { useAlarmSound } from '../sound/alarm';
import { useDocumentTitle } from '../use-document-title';
import { startSession } from './session';

export function SignInPage({ hasSessionEnded }: { hasSessionEnded: boolean }): ReactElement {
  const [isTouched, setIsTouched] = useState(false);
  const signIn = useMutation({ ...signInStaffMutation(), onSuccess: startSession, gcTime: 0 });

  useAlarmSound(hasSessionEnded && !isTouched ? 'fault' : null);
  useDocumentTitle(hasSessionEnded ? 'SIGNED OUT' : 'Sign in');

  function handleSubmit(event: SubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    const form = new FormData(event.currentTarget);
    const getValue = (name: string): string => String(form.get(name));
    signIn.mutate({
      body: { username: getValue('username'), password: getValue('password'), code: getValue('code') },
    });
  }

  return (
    <main className="sign-in" onPointerDown={() => setIsTouched(true)} onKeyDown={() => setIsTouched(true)}>
      <form className="card stack" onSubmit={handleSubmit}>
        <Brand />
        <h1>Sign in</h1>
        {hasSessionEnded && (
          <Notice tone="critical">
            Your session has ended. You receive nothing until you sign in again.
          </Notice>
        )}
        <Field label="Username">
          {(props) => (
            <input
              {...props}
              name="username"
              autoComplete="username"
              autoCapitalize="none"
              autoFocus
              required
              data-testid="username-input"
            />
          )}
        </Field>
        <Field label="Password">
          {(props) => (
            <input
              {...props}
              name="password"
              type="password"
              autoComplete="current-password"
              required
              data-testid="password-input"
            />
          )}
        </Field>
        <Field label="Code" hint="The 6 digits in your authenticator app.">
          {(props) => (
            <input
              {...props}
              name="code"
              inputMode="numeric"
              autoComplete="one-time-code"
              maxLength={8}
              required
              data-testid="code-input"
            />
          )}
        </Field>
        {signIn.error && <Notice tone="error">{getErrorMessage(signIn.error)}</Notice>}
        <Button type="submit" disabled={signIn.isPending} data-testid="sign-in-button">
          {signIn.isPending ? 'Signing in…' : 'Sign in'}
        </Button>
        <p className="muted">
          Lost your password or phone? Ask the person who runs the server to reset your account.
        </p>
      </form>
    </main>
  );
}
