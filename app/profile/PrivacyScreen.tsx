import { PolicyPage } from '@/components/account/PolicyPage';

export function PrivacyScreen() {
  return <PolicyPage policy="privacy" />;
}
