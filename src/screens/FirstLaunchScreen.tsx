import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { CityChoice } from '../components/firstLaunch/CityChoice';
import { IntroductionCards } from '../components/firstLaunch/IntroductionCards';
import { LocationRequest } from '../components/firstLaunch/LocationRequest';
import { renderScreenLayout } from '../components/navigation/renderScreenLayout';
import { isLocationGranted } from '../controllers/core/locationController';
import { useAsyncAction } from '../hooks/useAsyncAction';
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
  const showCityStep = () => navigation.navigate('City');
  const request = useAsyncAction(async () => {
    if (isLocationGranted(await location.requestAccess())) {
      await settings.update({ hasCompletedFirstLaunch: true });
    } else {
      showCityStep();
    }
  });
  return (
    <LocationRequest
      hasSaveFailed={request.outcome === 'failed'}
      onAllow={request.run}
      onDecline={showCityStep}
    />
  );
}

function CityStep({ navigation }: StepProps) {
  const { settings } = useControllers();
  const completion = useAsyncAction((place: Place | null) =>
    settings.update({
      city: place && { name: place.name, position: place.position },
      hasCompletedFirstLaunch: true,
    }),
  );
  return (
    <CityChoice
      hasSaveFailed={completion.outcome === 'failed'}
      onFinish={completion.run}
      onBack={() => navigation.popTo('Location')}
    />
  );
}

/** The steps are a stack, so that the system's back button and swipe return to the previous one. */
export function FirstLaunchScreen() {
  return (
    <Steps.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Steps.Screen name="Introduction" component={IntroductionStep} />
      <Steps.Screen name="Location" component={LocationStep} />
      <Steps.Screen name="City" component={CityStep} />
    </Steps.Navigator>
  );
}
