import type { PublicReport, Report } from './report';

function countVotes({ confirms, flags }: PublicReport): number {
  return confirms + flags;
}

/** Takes the public fields from `report`. Neither `isOwn` nor `ownVote` can revert once it is set. */
export function mergeReaderFields(report: Report, other: Report | undefined): Report {
  if (!other) return report;
  return {
    ...report,
    isOwn: report.isOwn || other.isOwn,
    ownVote: report.ownVote ?? other.ownVote,
  };
}

/** A response can arrive after the live event of a later vote, so the copy with more votes wins. */
export function mergeResponse(cached: Report | undefined, response: Report): Report {
  return cached && countVotes(cached) > countVotes(response)
    ? mergeReaderFields(cached, response)
    : mergeReaderFields(response, cached);
}
