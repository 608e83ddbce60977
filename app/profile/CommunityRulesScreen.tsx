import { PolicyPage } from '@/components/account/PolicyPage';

export function CommunityRulesScreen() {
  return <PolicyPage policy="rules" />;
}
