import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card, CardHeading } from '../../../components/Card';
import { usePremiumGate } from '../../../components/Premium/usePremiumGate';
import { Text } from '../../../components/Text';

export function PremiumOffer(): ReactElement {
  const showPaywall = usePremiumGate();
  return (
    <Card>
      <CardHeading>See where the time went</CardHeading>
      <Text tone="muted">
        Premium adds charts by day and by project, and your streaks.
      </Text>
      <Button
        label="See Premium"
        kind="tinted"
        glyph={Sparkles}
        onPress={showPaywall}
      />
    </Card>
  );
}
