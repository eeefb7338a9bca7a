import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { WeatherCondition } from '../../lib/weather/weatherSnapshot';
import { useTheme } from '../../styles/theme';

const DAY_ICONS: Record<WeatherCondition, LucideIcon> = {
  clear: Sun,
  partlyCloudy: CloudSun,
  overcast: Cloud,
  fog: CloudFog,
  drizzle: CloudDrizzle,
  rain: CloudRain,
  snow: CloudSnow,
  thunderstorm: CloudLightning,
};

const NIGHT_ICONS = { ...DAY_ICONS, clear: Moon, partlyCloudy: CloudMoon };

interface Props {
  condition: WeatherCondition | null;
  isNight?: boolean;
  size?: number;
}

export function WeatherIcon({ condition, isNight = false, size = 20 }: Props) {
  const { colors } = useTheme();
  const icons = isNight ? NIGHT_ICONS : DAY_ICONS;
  const Icon = condition === null ? Thermometer : icons[condition];
  return <Icon size={size} color={colors.foregroundMuted} />;
}
