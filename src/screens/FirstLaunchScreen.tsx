import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { CityChoice } from '../components/firstLaunch/CityChoice';
import { IntroductionCards } from '../components/firstLaunch/IntroductionCards';
import { LocationRequest } from '../components/firstLaunch/LocationRequest';
import { useSaveAction } from '../components/search/useSaveAction';
import { isLocationGranted } from '../controllers/core/locationController';
import { useControllers } from '../hooks/useControllers';
import type { Place } from '../lib/geo/place';

type StepParams = {
  Introduction: undefined;
  Location: undefined;
  City: undefined;
};

type StepProps = NativeStackScreenProps<StepParams>;

const Steps = createNativeStackNavigator<StepParams>();

function IntroductionStep({ navigation }: StepProps) {
  return <IntroductionCards onFinish={() => navigation.navigate('Location')} />;
}

function LocationStep({ navigation }: StepProps) {
  const { location, settings } = useControllers();
  const { hasFailed, runSave } = useSaveAction();
  const showCityStep = () => navigation.navigate('City');

  async function requestLocation(): Promise<void> {
    if (isLocationGranted(await location.requestAccess())) {
      await settings.update({ hasCompletedFirstLaunch: true });
    } else {
      showCityStep();
    }
  }

  return (
    <LocationRequest
      hasSaveFailed={hasFailed}
      onAllow={() => runSave(requestLocation)}
      onDecline={showCityStep}
    />
  );
}

function CityStep({ navigation }: StepProps) {
  const { settings } = useControllers();
  const { hasFailed, runSave } = useSaveAction();

  function finish(place: Place | null): void {
    const city = place && { name: place.name, position: place.position };
    runSave(() => settings.update({ city, hasCompletedFirstLaunch: true }));
  }

  return (
    <CityChoice
      hasSaveFailed={hasFailed}
      onFinish={finish}
      onBack={navigation.goBack}
    />
  );
}

/** The steps are a stack, so that the system's back button and swipe return to the previous one. */
export function FirstLaunchScreen() {
  return (
    <Steps.Navigator screenOptions={{ headerShown: false }}>
      <Steps.Screen name="Introduction" component={IntroductionStep} />
      <Steps.Screen name="Location" component={LocationStep} />
      <Steps.Screen name="City" component={CityStep} />
    </Steps.Navigator>
  );
}
