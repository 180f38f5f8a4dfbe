import Share from 'lucide-react-native/icons/share';

import { useDependencies } from '../app/dependencies';
import { Button } from './Button';
import { CopyButton } from './CopyButton';

/** `introduction` precedes `url` in the text that the share sheet receives. */
export function LinkActions({ url, introduction }: { url: string; introduction: string }) {
  const { systemUi } = useDependencies().services;

  return (
    <>
      <Button
        label="Share link"
        icon={Share}
        onPress={() => systemUi.shareText(`${introduction}: ${url}`)}
      />
      <CopyButton label="Copy link" text={url} />
    </>
  );
}
