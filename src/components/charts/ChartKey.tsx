import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, type ColorName } from '../../theme/tokens';
import { Row } from '../Row';
import { Text } from '../Text';

const MARKS = ['logged', 'target', 'notLogged'] as const;

export function ChartKey({ color }: { color: ColorName }) {
  const { t } = useTranslation();
  return (
    <Row gap="lg" wrap lineGap="xs" aria-hidden>
      {MARKS.map(mark => (
        <Row key={mark}>
          <View style={[styles[mark], mark === 'logged' && { backgroundColor: colors[color] }]} />
          <Text variant="small" color="secondary" capped>
            {t(`charts.${mark}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const swatch = { width: 12, height: 12, borderRadius: 3 };

const styles = StyleSheet.create({
  logged: swatch,
  target: { ...swatch, height: 2, backgroundColor: colors.text },
  notLogged: { ...swatch, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.secondary },
});
