import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../ui/button';
import { Divider } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { useFontScale } from '../../ui/theme/font-scale';

/** The margins, padding, icon tile and spinner of the row. */
const NON_TEXT_WIDTH = 144;
const AVERAGE_CHARACTER_WIDTH = 8.2;

interface AccountAddressRowProps {
  email: string;
  lastSyncText: string;
  action: { label: string; isLoading: boolean; onPress: () => void };
}

/** The action gets its own row where it would truncate the address. */
export function AccountAddressRow({
  email,
  lastSyncText,
  action,
}: AccountAddressRowProps): ReactElement {
  const { width } = useWindowDimensions();
  const textWidth = (email.length + action.label.length) * AVERAGE_CHARACTER_WIDTH * useFontScale();
  const isActionInline = textWidth + NON_TEXT_WIDTH <= width;
  return (
    <>
      <ListRow
        icon={CircleUserRound}
        title={email}
        isTitleSingleLine
        explanation={lastSyncText}
        trailing={isActionInline && <Button {...action} variant="plain" size="small" />}
      />
      {!isActionInline && (
        <>
          <Divider />
          <ListRow
            icon={RefreshCw}
            title={action.label}
            titleTone="accent"
            titleWeight="semibold"
            hasChevron={false}
            isDisabled={action.isLoading}
            onPress={action.onPress}
          />
        </>
      )}
    </>
  );
}
