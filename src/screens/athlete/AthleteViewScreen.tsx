import type { ScreenProps } from '../../navigation/params';
import { AthletePane } from './AthletePane';

export function AthleteViewScreen({ navigation, route: { params } }: ScreenProps<'AthleteView'>) {
  return <AthletePane athleteId={params.athleteId} openAt={params} onLeave={navigation.goBack} />;
}
