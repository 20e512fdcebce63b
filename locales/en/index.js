import backup from './backup.json';
import bike from './bike.json';
import checklists from './checklists.json';
import common from './common.json';
import currencies from './currencies.json';
import documents from './documents.json';
import exportTexts from './exports.json';
import forms from './forms.json';
import garage from './garage.json';
import history from './history.json';
import incidents from './incidents.json';
import notes from './notes.json';
import parking from './parking.json';
import photos from './photos.json';
import reminders from './reminders.json';
import reports from './reports.json';
import scan from './scan.json';
import settings from './settings.json';
import timeline from './timeline.json';

export const en = {
  backup,
  bike,
  checklists,
  common,
  currencies,
  documents,
  exports: exportTexts,
  forms,
  garage,
  history,
  incidents,
  notes,
  parking,
  photos,
  reminders,
  reports,
  scan,
  settings,
  timeline,
};
