import { auth } from './auth';
import { billing } from './billing';
import { clientForm } from './clientForm';
import { clients } from './clients';
import { common } from './common';
import { dictation } from './dictation';
import { documents } from './documents';
import { editor } from './editor';
import { errors } from './errors';
import { invoices } from './invoices';
import { library } from './library';
import { onboarding } from './onboarding';
import { quoteDetail } from './quoteDetail';
import { quotes } from './quotes';
import { sending } from './sending';
import { settings } from './settings';
import { signature } from './signature';
import { sync } from './sync';

export const fr = {
  auth,
  billing,
  clientForm,
  clients,
  common,
  dictation,
  documents,
  editor,
  errors,
  invoices,
  library,
  onboarding,
  quoteDetail,
  quotes,
  sending,
  settings,
  signature,
  sync,
};
