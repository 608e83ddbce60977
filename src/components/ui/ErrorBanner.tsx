import { getErrorMessage } from '@/utils/error-message';

import { Banner } from './Banner';

/** Shows and announces a failed request. Renders nothing without an `error`. */
export function ErrorBanner({ error }: { error: unknown }) {
  if (!error) return null;
  return <Banner isAlert tone="emergency" icon="alert-circle" message={getErrorMessage(error)} />;
}
