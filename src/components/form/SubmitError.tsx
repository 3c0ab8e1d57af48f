import type { ReactNode } from 'react';

import { Banner } from '../Banner';

type Props = { message: string | undefined };

/** A failure that belongs to no field, shown above the button that caused it. */
export function SubmitError({ message }: Props): ReactNode {
  return message ? <Banner tone="error" icon="alert-circle-outline" message={message} /> : null;
}
