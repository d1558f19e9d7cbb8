import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/params';
import { useCatalog } from '../../state/useCatalog';
import { TemplateForm } from './TemplateForm';

export function EditTemplateScreen({ navigation, route }: ScreenProps<'EditTemplate'>) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const start = route.params ?? {};
  const title = t(start.id ? 'mealPlans.template.title' : 'mealPlans.templates.add');
  const header = <StackHeader title={title} onBack={navigation.goBack} />;

  if (catalog.data) return <TemplateForm header={header} catalog={catalog.data} start={start} />;
  return (
    <Screen header={header}>
      <Loaded from={catalog}>{() => null}</Loaded>
    </Screen>
  );
}
