import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import type { ReactElement } from 'react';
import { AddCard } from '../../components/AddCard';
import { Pending } from '../../components/Pending';
import { usePremiumGate } from '../../components/Premium/usePremiumGate';
import { projectGlyph } from '../../components/Project/ProjectTile';
import { Screen } from '../../components/Screen/Screen';
import { ScreenScroll } from '../../components/Screen/ScreenScroll';
import { RowGroup } from '../../components/Settings/RowGroup';
import { ActionRow, InfoRow } from '../../components/Settings/Rows';
import { useOpenSheet } from '../../components/Sheet/SheetStack';
import { describeTemplate } from '../../domain/wording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTemplatesQuery } from '../../redux/recordsApi';
import type { TemplateItem } from '../../types/views';
import { TemplateSheet } from './components/TemplateSheet';

export function TemplatesScreen(): ReactElement {
  const { goBack, navigate } = useAppNavigation();
  const openSheet = useOpenSheet();
  const withPremium = usePremiumGate();
  const templates = useTemplatesQuery();

  const row = (template: TemplateItem): ReactElement => {
    const { id, name, look } = template;
    return (
      <ActionRow
        key={id}
        label={name}
        detail={describeTemplate(template)}
        glyph={look ? projectGlyph(look.icon) : LayoutTemplate}
        color={look?.color}
        onPress={() => navigate('Template', { id })}
      />
    );
  };
  const custom = templates.data?.filter(template => !template.builtIn) ?? [];

  return (
    <Screen narrow eyebrow="Starting points" title="Templates" onBack={goBack}>
      <ScreenScroll>
        <AddCard
          label="New template"
          onPress={() => withPremium(() => openSheet(<TemplateSheet />))}
        />
        {templates.data ? (
          <>
            <RowGroup title="Yours">
              {custom.length > 0 ? (
                custom.map(row)
              ) : (
                <InfoRow
                  label="None yet"
                  detail="With Premium, any project can be saved as one from its menu."
                  glyph={LayoutTemplate}
                />
              )}
            </RowGroup>
            <RowGroup title="Built-in">
              {templates.data.filter(template => template.builtIn).map(row)}
            </RowGroup>
          </>
        ) : (
          <Pending query={templates} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
