import { answerTo, isAnswered, type Answer } from '../../domain/answer';
import { consentGiven, isCoveredBySignature } from '../../domain/signature';
import type { FormTemplate } from '../../domain/template';
import type { Instant } from '../../domain/time';
import type { Visit } from '../../domain/visit';
import { withdrawalOf } from '../../domain/withdrawal';
import type { Block } from './paper';
import type { Words } from './words';

export interface Evidence {
  visit: Visit;
  signature: NonNullable<Visit['signature']>;
  template: FormTemplate;
  campaignName?: string;
  agentName?: string;
  image?: Buffer;
  fileNames: string[];
  isSealIntact: boolean;
}

export interface Voice extends Words {
  moment(at: Instant | number): string;
  number(value: number): string;
}

type Part = (evidence: Evidence, say: Voice) => Block[];

const fact = (label: string, value?: string): Block[] =>
  value ? [['row', label, value]] : [];

const alert = (text?: string | false): Block[] =>
  text ? [['alert', text]] : [];

function wordAnswer(answer: Answer, say: Voice): string {
  if (typeof answer === 'boolean') {
    return answer ? say.yes : say.no;
  }
  return typeof answer === 'number'
    ? say.number(answer)
    : [answer].flat().join('\n');
}

const opening: Part = ({ visit, signature, campaignName, agentName }, say) => [
  ['title', say.title],
  ...alert(Boolean(visit.withdrawals?.length) && say.someWithdrawn),
  ...fact(say.address, signature.address),
  ...fact(say.campaign, campaignName),
  ...fact(say.agent, agentName),
];

const consents: Part = ({ visit, template }, say) =>
  template.consentTexts.flatMap(({ id, version, mandatory, text }, index) => {
    const given = consentGiven(visit, id);
    const withdrawnAt = withdrawalOf(visit, id)?.at;
    return [
      ...(index === 0 ? [['heading', say.consents] as Block] : []),
      ['label', say.consent(index + 1, version, mandatory)],
      ['body', text],
      [
        'strong',
        given ? say.given(given.givenBy, say.moment(given.at)) : say.notGiven,
      ],
      ...alert(withdrawnAt && say.withdrawn(say.moment(withdrawnAt))),
    ];
  });

const answers: Part = ({ visit, template }, say) => [
  ['heading', say.answers],
  ...fact(say.outcome, visit.outcomeLabel),
  ...fact(say.tier, visit.serviceTier),
  ...template.questions
    .filter(isCoveredBySignature)
    .flatMap(({ id, label }) => {
      const answer = answerTo(visit.answers, id);
      return isAnswered(answer) ? fact(label, wordAnswer(answer, say)) : [];
    }),
];

const signing: Part = ({ visit, signature, image }, say) => {
  const { receivedAt, clockOffsetMs } = visit;
  const { signerName, at } = signature;
  return [
    ['heading', say.signature],
    image ? ['image', image] : ['body', say.unprintable],
    ['strong', say.signed(signerName, say.moment(at))],
    ['body', say.received(say.moment(receivedAt))],
    ...alert(
      clockOffsetMs !== undefined &&
        say.wrongClock(say.moment(Date.parse(at) + clockOffsetMs)),
    ),
  ];
};

const seal: Part = ({ signature, fileNames, isSealIntact }, say) => [
  ['heading', say.seal],
  ['code', signature.sha256 ?? ''],
  ...alert(!isSealIntact && say.sealBroken),
  ['label', say.sealExplained],
  ['code', `sha256sum ${fileNames.join(' ')} | sha256sum`],
];

export function receiptBlocks(evidence: Evidence, say: Voice): Block[] {
  return [opening, consents, answers, signing, seal].flatMap(part =>
    part(evidence, say),
  );
}
