import type { TFunction } from 'i18next';
import { answerTo } from '../../../domain/answer';
import type { ConsentText } from '../../../domain/campaign';
import type { Question } from '../../../domain/question';
import { consentGiven } from '../../../domain/signature';
import type { FormTemplate } from '../../../domain/template';
import type { Visit } from '../../../domain/visit';
import { withdrawalOf } from '../../../domain/withdrawal';
import type { ExportScope } from '../../services/database/queries/export.queries';
import type { Cell } from '../../shared/utils/csv.utils';
import { momentCell } from './cell.utils';
import type { Column } from './export.types';

/** A consent's column is titled by the first words of its text. */
const OPENING = /^(.{40}\S{0,20}) .+$/;

/** One question or consent text, through all the versions of a form. */
interface Lineage<Part> {
  newest: Part;
  /** Empty for a visit whose form did not have the part. */
  column(title: string, read: (visit: Visit, shown: Part) => Cell): Column;
}

function lineages<Part extends { id: string }>(
  templates: FormTemplate[],
  partsOf: (template: FormTemplate) => Part[],
): Lineage<Part>[] {
  const found = new Map<string, { newest: Part; shownIn: Map<string, Part> }>();
  for (const template of templates) {
    for (const part of partsOf(template)) {
      const entry = found.get(part.id) ?? { newest: part, shownIn: new Map() };
      entry.shownIn.set(template.id, part);
      found.set(part.id, entry);
    }
  }
  return [...found.values()].map(({ newest, shownIn }) => ({
    newest,
    column: (title, read) => [
      title,
      ({ visit }) => {
        const shown = shownIn.get(visit.templateId);
        return shown && read(visit, shown);
      },
    ],
  }));
}

function consentColumns(texts: Lineage<ConsentText>[], t: TFunction): Column[] {
  const states = t('exporting.consentState', { returnObjects: true });
  function stateOf(visit: Visit, { id }: ConsentText) {
    if (!consentGiven(visit, id)) {
      return states.notGiven;
    }
    if (withdrawalOf(visit, id)) {
      return states.withdrawn;
    }
    return visit.erasedAt ? states.erased : states.given;
  }

  return texts.flatMap(({ newest, column }, index) => {
    const number = index + 1;
    const opening = newest.text.replace(/\s+/g, ' ').replace(OPENING, '$1 …');
    return [
      column(`${t('exporting.consent', { number })}: ${opening}`, stateOf),
      column(
        t('exporting.consentVersion', { number }),
        (_visit, { version }) => version,
      ),
      column(t('exporting.consentWithdrawn', { number }), (visit, { id }) =>
        momentCell(withdrawalOf(visit, id)?.at),
      ),
    ];
  });
}

function answerColumns(questions: Lineage<Question>[], t: TFunction): Column[] {
  const [yes, no] = [t('common.yes'), t('common.no')];
  function answerCell({ answers }: Visit, { id, type }: Question): Cell {
    const answer = answerTo(answers, id);
    if (Array.isArray(answer)) {
      return type === 'photo' ? answer.length : answer.join(' | ');
    }
    if (typeof answer === 'boolean') {
      return answer ? yes : no;
    }
    return answer;
  }
  return questions.map(({ newest, column }) =>
    column(newest.label, answerCell),
  );
}

/** For each campaign: its consents, then its questions, those that it no longer has last. */
export function formColumns(
  { templates, names }: ExportScope,
  t: TFunction,
): Column[] {
  const campaignIds = new Set(templates.map(({ campaignId }) => campaignId));
  return [...campaignIds].flatMap(id => {
    const forms = templates.filter(({ campaignId }) => campaignId === id);
    const prefix = campaignIds.size > 1 ? `${names.get(id)}: ` : '';
    return [
      ...consentColumns(
        lineages(forms, form => form.consentTexts),
        t,
      ),
      ...answerColumns(
        lineages(forms, form => form.questions),
        t,
      ),
    ].map(([title, read]): Column => [prefix + title, read]);
  });
}
