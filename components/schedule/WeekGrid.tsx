import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getDraftFocusMinute } from '@/domain/schedule/slotDraft';
import { getFirstHour, WEEK_DAYS } from '@/domain/schedule/weekLayout';
import { DayColumn, type DayColumnProps } from './DayColumn';
import { GUTTER_WIDTH } from './gridGeometry';
import { HourAxis } from './HourAxis';

const DEFAULT_FIRST_HOUR = 7;
const MIN_HOUR_HEIGHT = 22;
/** The header, the weekday strip, the send bar and the tab bar. */
const CHROME_HEIGHT = 296;
/** Room for the first and the last hour label. */
const VERTICAL_PADDING = 10;
/** How much of the day shows above the time that the form is about. */
const FOCUS_MARGIN_HOURS = 2;

type WeekGridProps = Omit<DayColumnProps, 'day' | 'hourHeight'>;

/** The whole week, scaled so that the hours from the first slot to midnight fit; earlier hours scroll. */
export function WeekGrid(props: WeekGridProps): ReactNode {
  const { slots, draft } = props;
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const { top, bottom } = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;

  const firstHour = getFirstHour(slots, DEFAULT_FIRST_HOUR);
  const hourHeight = Math.max(MIN_HOUR_HEIGHT, (windowHeight - top - bottom - CHROME_HEIGHT) / (24 - firstHour));

  // The focus outlasts the form, so that a slot stays in view after it is saved.
  const [focusMinute, setFocusMinute] = useState(0);
  const draftMinute = draft && getDraftFocusMinute(draft);
  if (draftMinute !== null && draftMinute !== focusMinute) setFocusMinute(draftMinute);
  const topHour = Math.max(draft ? 0 : firstHour, focusMinute / 60 - FOCUS_MARGIN_HOURS);
  const scrollOffset = topHour * hourHeight;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      testID="schedule-week"
      className="flex-1 bg-background"
      // While the sheet covers the lower part, even the last hour must be able to scroll above it.
      contentContainerStyle={{ paddingTop: VERTICAL_PADDING, paddingBottom: draft ? windowHeight : VERTICAL_PADDING }}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ y: scrollOffset, animated: false })}
    >
      <View className="mr-2 flex-row" style={{ height: 24 * hourHeight, paddingLeft: GUTTER_WIDTH }}>
        <HourAxis hourHeight={hourHeight} />
        {WEEK_DAYS.map((day) => (
          <DayColumn key={day} {...props} day={day} hourHeight={hourHeight} />
        ))}
      </View>
    </ScrollView>
  );
}
