import Sun from 'lucide-react-native/icons/sun';
import Umbrella from 'lucide-react-native/icons/umbrella';
import { useTranslation } from 'react-i18next';
import { GOALS, type Goal } from '../../lib/sun/goal';
import { SegmentedControl } from './SegmentedControl';

/** The icon and palette keys that stand for each goal throughout the app. */
export const GOAL_APPEARANCE = {
  sun: {
    icon: Sun,
    fill: 'sun',
    onFill: 'onSun',
    text: 'sunText',
    softFill: 'sunSoft',
  },
  shade: {
    icon: Umbrella,
    fill: 'shade',
    onFill: 'onShade',
    text: 'shadeText',
    softFill: 'shadeSoft',
  },
} as const;

interface Props {
  label: string;
  goal: Goal;
  onSelect(goal: Goal): void;
  isFloating?: boolean;
}

export function GoalSwitch({ goal, ...controlProps }: Props) {
  const { t } = useTranslation();
  const options = GOALS.map(value => ({
    value,
    label: t(`common.goal.${value}`),
    icon: GOAL_APPEARANCE[value].icon,
    selectedFill: GOAL_APPEARANCE[value].fill,
    selectedText: GOAL_APPEARANCE[value].onFill,
  }));
  return (
    <SegmentedControl
      options={options}
      selectedValue={goal}
      {...controlProps}
    />
  );
}
