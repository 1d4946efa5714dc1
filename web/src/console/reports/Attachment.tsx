import { Download, Eye } from 'lucide-react';
import { useEffect, useState, type ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';

import { downloadReportAttachment, type AttachmentSummary } from '../../api/generated';
import { getErrorMessage } from '../api-errors';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';

const PREVIEW_TYPE_PATTERN = /^(image|audio|video)\/|^text\/plain$/;

type Preview = { text: string } | { url: string };

function formatSize(sizeBytes: number): string {
  const sizeKb = Math.ceil(sizeBytes / 1024);
  return sizeKb < 1000 ? `${sizeKb} KB` : `${(sizeKb / 1024).toFixed(1)} MB`;
}

/** Images, players and plain text cannot run a script. Any other file is only downloaded. */
function AttachmentPreview({ preview, mediaType }: { preview: Preview; mediaType: string }): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed)
    return <Notice tone="warning">This browser cannot show the file. Download it instead.</Notice>;
  if ('text' in preview) return <p className="user-text report-text">{preview.text}</p>;
  const props = {
    src: preview.url,
    onError: (): void => setHasFailed(true),
    'data-testid': 'attachment-preview',
  };
  if (mediaType.startsWith('image/')) return <img {...props} alt="Attached by the sender" />;
  return mediaType.startsWith('audio/') ? <audio {...props} controls /> : <video {...props} controls />;
}

interface AttachmentProps {
  reportId: string;
  attachment: AttachmentSummary;
}

/** Nothing loads until the reviewer asks, because the content may be distressing and each view is audited. */
export function Attachment({ reportId, attachment }: AttachmentProps): ReactElement {
  const { position, fileName, mediaType, sizeBytes } = attachment;
  const loading = useMutation({
    gcTime: 0,
    async mutationFn(): Promise<Preview> {
      const path = { report_id: reportId, position };
      const { data } = await downloadReportAttachment({ path, responseType: 'blob', timeout: 0 });
      return mediaType === 'text/plain' ? { text: await data.text() } : { url: URL.createObjectURL(data) };
    },
  });
  const preview = loading.data;
  useEffect(
    () => () => {
      if (preview && 'url' in preview) URL.revokeObjectURL(preview.url);
    },
    [preview],
  );

  return (
    <li className="stack report-attachment" data-testid="report-attachment">
      <div className="row-between">
        <div>
          <strong>{fileName}</strong>
          <p className="muted">{formatSize(sizeBytes)}</p>
        </div>
        <div className="row">
          {PREVIEW_TYPE_PATTERN.test(mediaType) && (
            <Button
              variant="secondary"
              disabled={loading.isPending}
              onClick={() => (preview ? loading.reset() : loading.mutate())}
              data-testid="attachment-show-button"
            >
              <Eye size={18} />
              {preview ? 'Hide' : 'Show'}
            </Button>
          )}
          <a
            className="button button-plain"
            href={`/staff/reports/${reportId}/attachments/${position}`}
            download
            data-testid="attachment-download-link"
          >
            <Download size={18} />
            Download
          </a>
        </div>
      </div>
      {loading.error && <Notice tone="error">{getErrorMessage(loading.error)}</Notice>}
      {preview && <AttachmentPreview preview={preview} mediaType={mediaType} />}
    </li>
  );
}
