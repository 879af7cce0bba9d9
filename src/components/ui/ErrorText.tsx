import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { AppText } from './AppText';

interface ErrorTextProps {
  message: string | undefined;
  testID?: string;
}

export function ErrorText({ message, testID }: ErrorTextProps) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="label" tone="danger" testID={testID}>
      {message}
    </AppText>
  );
}
