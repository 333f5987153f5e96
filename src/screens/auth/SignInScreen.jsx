import Screen from '../../components/Screen';

export default function SignInScreen() {
  return <Screen variant="large" title="Lapel" />;
}
