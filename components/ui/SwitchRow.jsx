import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MenuRow } from './MenuRow';
import { MotionView } from './MotionView';

/** A menu row that is one switch. `onChange` receives the new state. */
export function SwitchRow({ isOn, onChange, ...props }) {
  const { colors, isMotionReduced } = useTheme();
  const track = (
    <View className={`h-7 w-12 rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-outline'}`}>
      <MotionView
        animate={{ translateX: isOn ? 20 : 0 }}
        transition={isMotionReduced ? { type: 'no-animation' } : { type: 'timing', duration: 150 }}
        style={{ width: 22, height: 22, borderRadius: 11, backgroundColor: colors.white }}
      />
    </View>
  );
  return (
    <MenuRow
      role="switch"
      aria-checked={isOn}
      trailing={track}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}
