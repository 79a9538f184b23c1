import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { createStylesHook } from '../../theme/theme';

interface StepCardProps {
  number: number;
  title: string;
  badge?: string;
  children: ReactNode;
}

export function StepCard({ number, title, badge, children }: StepCardProps) {
  const styles = useStyles();
  return (
    <Card>
      <View style={layoutStyles.spread}>
        <View style={[layoutStyles.row, layoutStyles.shrink]}>
          <View style={styles.number}>
            <AppText variant="label" color="onPrimary" allowFontScaling={false}>
              {number}
            </AppText>
          </View>
          <AppText variant="title" role="heading" style={layoutStyles.shrink}>
            {title}
          </AppText>
        </View>
        {badge && <Badge label={badge} />}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  number: {
    width: 26,
    height: 26,
    borderRadius: 13,
    backgroundColor: colors.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
