import { sortItems } from '../../checklists/checklistItems';
import { groupBy } from '../../collections';
import { getYear } from '../../dates';
import { listIncidentRows, listOwnerRows } from '../../incidents/incidentRows';
import { sortIncidents } from '../../incidents/sortIncidents';
import { listNoteRows } from '../../notes/listNoteRows';
import { describeParkingSpot } from '../../parking/parkingSpot';
import { buildTimeline } from '../../timeline/buildTimeline';
import { describeTimelineEntry } from '../../timeline/describeTimelineEntry';
import { buildFactsSection } from './buildFactsSection';

export const buildNoteSection = (title, notes, context) =>
  buildFactsSection(
    title,
    notes.map((note) => ({
      title: context.t(`notes.kinds.${note.kind}`),
      facts: listNoteRows(note, context),
    })),
  );

export function buildChecklistSection({ checklists, items }, { t }) {
  const itemsByChecklistId = groupBy(sortItems(items), (item) => item.checklistId);
  const groups = checklists
    .filter((checklist) => itemsByChecklistId.has(checklist.id))
    .map((checklist) => ({
      title: checklist.title,
      items: itemsByChecklistId.get(checklist.id).map((item) => ({
        text: item.text,
        isDone: item.done,
        stateLabel: t(item.done ? 'reports.states.done' : 'reports.states.open'),
      })),
    }));
  if (groups.length === 0) return null;
  return { type: 'checklists', title: t('bike.sections.Checklists'), groups };
}

export const buildParkingSection = ({ parking }, { t, formatters }) =>
  buildFactsSection(
    t('bike.sections.Parking'),
    parking.map((spot) => ({
      facts: [{ label: formatters.formatDateTime(spot.savedAt), value: describeParkingSpot(spot) }],
    })),
  );

export const buildIncidentListSection = ({ incidents }, context) =>
  buildFactsSection(
    context.t('bike.sections.Incidents'),
    sortIncidents(incidents).map((incident) => ({
      title: context.t(`common.incidentKinds.${incident.kind}`),
      facts: [...listIncidentRows(incident, context), ...listOwnerRows(incident, context)],
    })),
  );

export function buildTimelineSection(dossier, context) {
  const { t, formatters } = context;
  const title = t('bike.sections.Timeline');
  const entries = buildTimeline(dossier);
  if (entries.length === 0) return { type: 'message', title, message: t('reports.emptyTimeline') };

  const entriesByHeading = groupBy(entries, ({ date }) =>
    date ? getYear(date) : t('timeline.undated'),
  );
  const groups = [...entriesByHeading].map(([heading, groupEntries]) => ({
    title: heading,
    events: groupEntries.map((entry) => ({
      dateText: entry.date && formatters.formatDate(entry.date),
      ...describeTimelineEntry(entry, { ...context, bike: dossier.bike }),
    })),
  }));
  return { type: 'timeline', title, groups };
}
