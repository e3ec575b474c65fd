import { Text } from './ui';

const MAX_LARGE_TITLE_LENGTH = 36;

/** The title at the top of a page. A long one is set smaller, so that it leaves room for the rest. */
export function PageTitle({ title }: { title: string }) {
  return (
    <Text role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}>
      {title}
    </Text>
  );
}
