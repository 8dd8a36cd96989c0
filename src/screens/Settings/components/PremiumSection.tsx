import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { usePremiumGate } from '../../../components/Premium/usePremiumGate';
import { useStoreRequest } from '../../../components/Premium/useStoreRequest';
import { RowGroup } from '../../../components/Settings/RowGroup';
import { ActionRow, InfoRow } from '../../../components/Settings/Rows';
import { useIsPremium } from '../../../hooks/useStore';

export function PremiumSection(): ReactElement {
  const isPremium = useIsPremium();
  const showPaywall = usePremiumGate();
  const [ask, notice] = useStoreRequest();

  return (
    <>
      <RowGroup>
        {isPremium ? (
          <InfoRow
            label="You have Premium"
            detail="Thank you for supporting Furrow"
            glyph={Sparkles}
          />
        ) : (
          <ActionRow
            label="Get Premium"
            detail="Statistics, templates and widgets"
            glyph={Sparkles}
            onPress={showPaywall}
          />
        )}
        <ActionRow
          label="Restore purchase"
          glyph={RotateCcw}
          onPress={() => ask('restore')}
        />
      </RowGroup>
      {notice && <Notice {...notice} />}
    </>
  );
}
