import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export function ErrorText({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="caption" tone="danger">
      {message}
    </AppText>
  ) : null;
}
