import { nutrientColors } from '../../theme/tokens';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { pacesOf, type Standing } from './wording';

/** Energy and water so far, each with a mark where the plan expected it to be by now. */
export function PaceBars({ standing, roomy }: { standing: Standing; roomy?: boolean }) {
  return (
    <Row gap="lg" align="flex-end">
      {pacesOf(standing).map(({ measure, label, pct, expectedPct, written, spoken }) => (
        <Stack key={measure} gap={roomy ? 'sm' : 'xs'} grow>
          <Row align="baseline" wrap lineGap="none" aria-hidden>
            <Text variant={roomy ? 'caption' : 'small'} color="secondary" capped>
              {label}
            </Text>
            <Text
              variant={roomy ? 'value' : 'captionStrong'}
              color={pct > 0 ? 'text' : 'secondary'}
              capped
            >
              {written}
            </Text>
          </Row>
          <ProgressBar
            thin={!roomy}
            progress={pct / 100}
            mark={expectedPct / 100}
            color={nutrientColors[measure]}
            label={label}
            valueText={spoken}
          />
        </Stack>
      ))}
    </Row>
  );
}
