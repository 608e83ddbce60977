import account from './account.json';
import auth from './auth.json';
import common from './common.json';
import community from './community.json';
import compose from './compose.json';
import errors from './errors.json';
import helpProof from './helpProof.json';
import lostPet from './lostPet.json';
import map from './map.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import outbox from './outbox.json';
import places from './places.json';
import report from './report.json';
import safety from './safety.json';

export const es = {
  account,
  auth,
  common,
  community,
  compose,
  errors,
  helpProof,
  lostPet,
  map,
  notifications,
  onboarding,
  outbox,
  places,
  report,
  safety,
};
