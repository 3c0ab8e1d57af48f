import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContentMenu, type MenuStep } from './ContentMenu';
import { ContentHeading } from '../../../components/community/ContentHeading';
import { getContentKind, listContentActions, type Content } from '../../../domain/contentActions';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/sessionSlice';

type Props = { content: Content };

export function ContentMenuHeading({ content }: Props): ReactNode {
  const { t } = useTranslation();
  const { isModerator } = useAppSelector(selectUser);
  // The state holds its own content, because the list can recycle this row while the menu is open.
  const [menu, setMenu] = useState<{ content: Content; step: MenuStep }>();
  const menuAction = {
    label: t(`community.${getContentKind(content)}.options`),
    onPress: () => setMenu({ content, step: 'actions' }),
  };

  return (
    <View>
      <ContentHeading
        content={content}
        action={listContentActions(content, isModerator).length > 0 ? menuAction : undefined}
      />
      {menu && (
        <ContentMenu
          {...menu}
          onSelect={(step) => setMenu({ ...menu, step })}
          onClose={() => setMenu(undefined)}
        />
      )}
    </View>
  );
}
