import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { WeatherCondition } from '../../lib/weather/weatherSnapshot';
import { useTheme } from '../../styles/theme';

const CONDITION_ICONS: Record<WeatherCondition, LucideIcon> = {
  clear: Sun,
  partlyCloudy: CloudSun,
  overcast: Cloud,
  fog: CloudFog,
  drizzle: CloudDrizzle,
  rain: CloudRain,
  snow: CloudSnow,
  thunderstorm: CloudLightning,
};

interface Props {
  condition: WeatherCondition | null;
  size?: number;
}

export function WeatherIcon({ condition, size = 20 }: Props) {
  const { colors } = useTheme();
  const Icon = condition === null ? Thermometer : CONDITION_ICONS[condition];
  return <Icon size={size} color={colors.foregroundMuted} />;
}
