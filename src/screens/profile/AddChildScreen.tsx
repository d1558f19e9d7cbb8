import { addChild } from '@topoff/core/api/children';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation/params';
import { newId } from '../../services/newId';
import { useApiMutation } from '../../state/useApi';
import { usePreference, useUnits } from '../../state/usePreferences';
import { SetupFlow } from './SetupFlow';

export function AddChildScreen({ navigation }: ScreenProps<'AddChild'>) {
  const units = useUnits();
  const [, changeUnits] = usePreference('units');
  const { run } = useApiMutation(addChild);
  // The same on every try, so that a lost reply can't make twins.
  const [id] = useState(newId);
  return (
    <SetupFlow
      units={units}
      onSave={async child => {
        // The child's day is shown on this phone, in the parent's units.
        await changeUnits(() => child.profile.units);
        const { userId } = await run({ body: { ...child, id, consent: true } });
        navigation.replace('ChildToday', { athleteId: userId });
      }}
    />
  );
}
