import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Landscape } from '../../components/art/Landscape';
import { Card } from '../../components/Card';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';

type Props = { title: string; subtitle: string; image: ReactNode; children: ReactNode };

export const COVER_IMAGE_SIZE = 68;

/** The top of a group's or a user's page. */
export function CoverCard({ title, subtitle, image, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={styles.card}>
      <Landscape style={styles.cover} />
      <View style={styles.content}>
        <View>
          <View style={styles.image}>{image}</View>
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          <AppText color="secondary" align="center">
            {subtitle}
          </AppText>
        </View>
        {children}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginBottom: spacing.md },
  cover: { height: 104 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  image: {
    alignSelf: 'center',
    marginTop: -COVER_IMAGE_SIZE / 2,
    marginBottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
