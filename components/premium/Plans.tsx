import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, space, tones } from '@/constants/theme';
import { t } from '@/i18n';
import type { Offer, PlanId } from '@/lib/premium/billing';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { PressablePanel } from '../ui/Panel';
import { Text } from '../ui/Text';

const CARD_MIN_WIDTH = 130;

interface Props {
  offers: Offer[];
  chosen?: PlanId;
  disabled: boolean;
  onChoose(planId: PlanId): void;
}

export function Plans({ offers, chosen, disabled, onChoose }: Props) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap gap="stack" align="stretch" role="radiogroup" aria-label={t('premium.plan')}>
      {offers.map(({ planId, price }) => (
        <PressablePanel
          key={planId}
          role="radio"
          aria-checked={planId === chosen}
          disabled={disabled}
          onPress={() => onChoose(planId)}
          style={[styles.card, { flexBasis: CARD_MIN_WIDTH * fontScale }, planId === chosen && styles.chosen]}
        >
          <Row spread>
            <Text variant="strong">{t(`premium.plans.${planId}.name`)}</Text>
            <Icon icon={planId === chosen ? CircleCheck : Circle} />
          </Row>
          {price && <Text variant="bigFigure">{price}</Text>}
          <Text variant="supporting">{t(`premium.plans.${planId}.billed`)}</Text>
        </PressablePanel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: space.xs, padding: space.md },
  chosen: { borderColor: tones.violet.text, backgroundColor: colors.pressed },
});
