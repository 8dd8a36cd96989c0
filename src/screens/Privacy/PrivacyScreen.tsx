import Bell from 'lucide-react-native/icons/bell';
import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, CardHeading } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layout';
import { Screen } from '../../components/Screen/Screen';
import { ScreenScroll } from '../../components/Screen/ScreenScroll';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const PROMISES = [
  {
    glyph: ShieldCheck,
    title: 'We collect nothing',
    text: 'Furrow has no account, server, analytics or advertising. We can’t see your projects or how you use the app.',
  },
  {
    glyph: Cloud,
    title: 'Your devices, your iCloud',
    text: 'Everything is kept on this device and, when you are signed in, in your private iCloud. It goes nowhere else unless you share or export it.',
  },
  {
    glyph: CreditCard,
    title: 'Apple handles Premium',
    text: 'The App Store takes the payment. Furrow learns only whether Premium was bought.',
  },
  {
    glyph: Bell,
    title: 'Alerts stay on the device',
    text: 'Phase-end alerts, widgets and the Lock Screen timer are made here. Widgets and the timer show project names to anyone who can see your screen.',
  },
];

export function PrivacyScreen(): ReactElement {
  const { goBack } = useAppNavigation();
  return (
    <Screen narrow eyebrow="Your data is yours" title="Privacy" onBack={goBack}>
      <ScreenScroll>
        {PROMISES.map(({ glyph, title, text }) => (
          <Card key={title}>
            <View style={layout.row}>
              <IconTile glyph={glyph} />
              <CardHeading>{title}</CardHeading>
            </View>
            <Text>{text}</Text>
          </Card>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
