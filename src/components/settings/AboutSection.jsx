/** The privacy promise, the licences and the version. */
import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import appConfig from '../../../app.json';
import { AppText, ButtonRow, Row, RowGroup } from '../shared';

export function AboutSection() {
  const navigation = useNavigation();
  return (
    <RowGroup title="About">
      <Row
        icon={ShieldCheck}
        iconTone="success"
        label="Our privacy promise"
        description="No accounts, no ads, no tracking. Blotling collects nothing: your drawings stay on your devices and in your own cloud storage."
      />
      <ButtonRow
        icon={ScrollText}
        label="Licences"
        description="The fonts and libraries in Blotling"
        onPress={() => navigation.navigate('Licences')}
      />
      <Row icon={Info} iconTone="blue" label="Version">
        <AppText tone="secondaryText">{appConfig.expo.version}</AppText>
      </Row>
    </RowGroup>
  );
}
