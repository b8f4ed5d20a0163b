import { Screen } from './Screen';
import { ScreenBody } from './ScreenBody';
import { ScreenHeader } from './ScreenHeader';

/** A screen with a header and a scrolling body. */
export function SimpleScreen({ children, ...headerProps }) {
  return (
    <Screen hasDarkHeader={headerProps.isHero}>
      <ScreenHeader {...headerProps} />
      <ScreenBody>{children}</ScreenBody>
    </Screen>
  );
}
