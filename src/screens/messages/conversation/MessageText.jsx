import {StyleSheet} from 'react-native';

import {showToast} from '../../../components/feedback/toast';
import Text from '../../../components/text/Text';
import {useServices} from '../../../services/ServicesContext';
import {fonts} from '../../../theme';
import {splitLinks} from './splitLinks';

export const MENU_ACCESSIBILITY_ACTIONS = [{name: 'longpress', label: 'Message options'}];

export default function MessageText({body, color, onOpenMenu, ...textProps}) {
  const {linking} = useServices();

  function openLink(url) {
    linking
      .openUrl(url)
      .catch(() => showToast({message: 'No app can open this link.', tone: 'danger'}));
  }

  return (
    <Text
      color={color}
      accessibilityActions={MENU_ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onOpenMenu}
      {...textProps}>
      {splitLinks(body).map(({text, url}, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            color={color}
            onPress={() => openLink(url)}
            onLongPress={onOpenMenu}
            style={styles.link}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: {fontFamily: fonts.semiBold, textDecorationLine: 'underline'},
});
