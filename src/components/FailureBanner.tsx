import { Banner } from './ui';

/** Says why a request failed. Renders nothing without a `message`. */
export function FailureBanner({ title, message }: { title?: string; message?: string }) {
  return message ? <Banner tone="danger" title={title} message={message} /> : null;
}
