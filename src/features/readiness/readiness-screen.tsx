import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

export function ReadinessScreen(): ReactElement {
  return <Screen title="ReadinessScreen" />;
}
