import type { Exhibit } from './types';

export const GUIDE_PATH = 'HOW-TO-VERIFY.txt';
export const PACKAGE_FILE_NAME = 'nawe-package.zip';

export interface GuideStep {
  heading: string;
  text: string;
  commands?: string;
}

const FILE_STEP: GuideStep = {
  heading: 'Check that no file has changed',
  text: 'Use a terminal with unzip, sha256sum and OpenSSL 3 (Linux, or Git Bash on Windows). Every line must end in OK.',
  commands: `unzip -q ${PACKAGE_FILE_NAME} -d package && cd package
sha256sum -c SHA256SUMS`,
};

const RECEIPT_STEP: GuideStep = {
  heading: 'Check the receipts',
  text: 'A receipt is the Nawe server\'s signed statement that it received a fingerprint of the exhibit at the time shown as "received-at" (UTC). The fingerprint is the SHA-256 of the salt followed by the exhibit\'s SHA-256. Every exhibit must say OK.',
  commands: `for receipt in receipts/*.txt; do
  n=$(basename "$receipt" .txt)
  fingerprint=$( (cat "receipts/$n.salt"; openssl dgst -sha256 -binary exhibits/"$n"-*) |
    sha256sum | cut -c 1-64)
  openssl pkeyutl -verify -pubin -rawin -inkey "receipts/$n.pem" \\
    -in "$receipt" -sigfile "receipts/$n.sig" &&
    grep -qx "commitment: $fingerprint" "$receipt" &&
    echo "Exhibit $n: OK, $(grep received-at "$receipt")" || echo "Exhibit $n: FAILED"
done`,
};

const TIMELINE_STEP: GuideStep = {
  heading: 'Check the alert timelines',
  text: 'The server signed its own record of each alert. Every timeline must say OK.',
  commands: `for timeline in timelines/*.json; do
  n=$(basename "$timeline" .json)
  openssl pkeyutl -verify -pubin -rawin -inkey "timelines/$n.pem" \\
    -in "$timeline" -sigfile "timelines/$n.sig" &&
    echo "Timeline $n: OK" || echo "Timeline $n: FAILED"
done`,
};

const LIMITS_STEP: GuideStep = {
  heading: 'What this shows',
  text: "A valid receipt shows that the exhibit existed, exactly as it is now, at the receipt's time. It does not show who made it or when, and it does not cover titles, notes or the dates from the phone's clock. An exhibit without a receipt has only its hash. The court decides what to admit.",
};

/** In English, the language of the court record. Lists only the steps that apply to `exhibits`. */
export function buildGuideSteps(exhibits: readonly Exhibit[], apiBaseUrl: string): GuideStep[] {
  const hasReceipts = exhibits.some(({ item, path }) => path !== null && item.receipt !== null);
  const hasTimelines = exhibits.some(({ item }) => item.alertTimeline !== null);
  const keyStep: GuideStep = {
    heading: 'Check the signing key',
    text: `Anyone can make a key, so each key that this prints must be listed at ${apiBaseUrl}/receipts/public-keys. Confirm that address with Nawe's operator.`,
    commands: 'grep -hv -e ----- */*[0-9].pem | sort -u',
  };
  return [
    FILE_STEP,
    ...(hasReceipts ? [RECEIPT_STEP] : []),
    ...(hasTimelines ? [TIMELINE_STEP] : []),
    ...(hasReceipts || hasTimelines ? [keyStep] : []),
    LIMITS_STEP,
  ];
}

/** Commands are indented by four spaces. */
export function formatGuide(steps: readonly GuideStep[]): string {
  const sections = steps.map(({ heading, text, commands }, index) =>
    [
      `${index + 1}. ${heading}`,
      text.replace(/(.{1,88})(?: |$)/g, '$1\n').trimEnd(),
      commands?.replace(/^/gm, '    '),
    ]
      .filter(Boolean)
      .join('\n\n'),
  );
  return `HOW TO VERIFY THIS EVIDENCE PACKAGE\n\n${sections.join('\n\n')}\n`;
}
