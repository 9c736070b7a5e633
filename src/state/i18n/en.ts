export const en = {
  appName: 'Stroke Scale Assessment',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  tryAgain: 'Try again',
  newAssessment: 'New assessment',
  total: 'Total',
  noTag: 'No tag',
  unknownTime: 'Time unknown',
  includesUntestable: 'includes untestable items',
  counter: (answered: number): string => `scored ${answered}/15`,
  contentVersion: (version: string): string => `Content version ${version}`,
  sources: 'Sources',
  disclaimer: {
    title: 'Before you start',
    notice:
      'This app supports clinical work. It does not replace professional judgement or give a definitive diagnosis.',
    unreviewed:
      'Its clinical text and patient cards are this app’s own, model-written from public sources, and have not been reviewed by a clinician. Follow your local protocol.',
    privacy:
      'It works offline and collects no data. Exams stay on this device unless you share them.',
    accept: 'I understand',
  },
  storage: {
    banner: 'Storage unavailable – results will not be kept',
    causes: {
      full: 'The device is full. Free some space; saving is retried at each change.',
      damaged: 'The saved data cannot be read. It has been left untouched.',
      newer:
        'The saved data is from a newer version of this app. Update the app to use it.',
      inUse: 'The app is open elsewhere. Close it there, then reopen it here.',
      slow: 'The saved data did not open in time. Reopen the app after this exam.',
      unknown: 'You can still score an exam and share its result.',
    },
  },
  home: {
    subtitle: 'The 15-item NIH Stroke Scale',
    resume: 'Resume',
    lastChange: (time: string): string => `Last change ${time}`,
    draftDamaged:
      'Some saved answers could not be read. Check each item again.',
  },
  unfinished: {
    title: 'Discard or resume',
    body: (tag: string, answered: number): string =>
      `An exam${tag ? ` tagged “${tag}”` : ''} is still in progress, with ${answered} of 15 items scored. Discarding deletes it and starts a new one.`,
    discard: 'Discard',
  },
  exam: {
    tag: 'Tag (optional)',
    tagHint: 'No patient names or identifiers',
    overLimit: (limit: number): string =>
      `The limit is ${limit} characters. The excess was left out.`,
    atLeast: (band: string): string => `At least ${band.toLowerCase()}`,
    left: (count: number): string =>
      count === 1 ? '1 item left to score' : `${count} items left to score`,
    overview: 'All answers',
    generalRules: 'General rules',
    notScored: 'Not scored',
    seeNote: 'See its note',
    note: 'Check',
    coma: 'Coma',
    comaRules: 'Coma rules apply',
    side: { left: 'Patient’s LEFT', right: 'Patient’s RIGHT' },
    instructions: 'Instructions',
    clear: 'Clear',
    untestable: 'Untestable',
    untestableShort: 'UN',
    reason: 'Reason',
    reasonHint: 'Tap one above, or type it',
    reasonRequired: 'A reason is required',
    timer: {
      seconds: (seconds: number): string => `${seconds} s`,
      start: (seconds: number): string => `Time ${seconds} s`,
      stop: 'Stop the timer',
      done: 'Time up',
    },
    guidance: 'Guidance',
    guidancePending: 'Guidance appears here as soon as the band is certain.',
    finish: 'Finish',
    restart: 'Restart',
    restartTitle: 'Restart this exam?',
    restartBody: (tag: string): string =>
      tag
        ? `Every score is cleared. The tag “${tag}” stays. For another patient, start a new assessment instead.`
        : 'Every score is cleared. This exam has no tag.',
  },
  cards: {
    scene: 'Scene',
    objects: 'Objects',
    sentences: 'Sentences',
    words: 'Words',
    notValidated: 'This app’s own cards, not the validated ones.',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  result: {
    title: 'Result',
    reportTitle: 'Stroke scale assessment',
    tag: (tag: string): string => `Tag: ${tag}`,
    outOf: (maximum: number): string => `of ${maximum}`,
    items: 'Items',
    onItems: (codes: readonly string[]): string =>
      `${codes.length === 1 ? 'item' : 'items'} ${codes.join(', ')}`,
    untestableItems: 'Untestable items',
    notes: 'Scores to check',
    disablingQuestion: 'Is the deficit disabling?',
    unreadable:
      'This exam could not be read. Nothing has been changed or deleted.',
    shareText: 'Share text',
    shareOther: 'Share with another app',
    sharePdf: 'Share PDF',
    copied: 'The summary was copied. Paste it into your messaging app.',
    textFailed:
      'The text could not be shared. Nothing was changed. Try again, or share the PDF.',
    pdfFailed:
      'The PDF could not be made or shared. Nothing was changed. Check for free space, or share the text.',
  },
  history: {
    title: 'History',
    empty: 'No assessments yet',
    damaged: 'Cannot be read',
    loadFailed: 'The history could not be read. Nothing has been deleted.',
    delete: 'Delete',
    deleting: 'Deleting…',
    deleteLabel: (exam: string): string => `Delete: ${exam}`,
    deleteTitle: 'Delete this assessment?',
    deleteBody: (exam: string): string => `${exam}. This cannot be undone.`,
    deleteFailedTitle: 'Nothing was deleted',
    deleteFailed: 'Storage refused the change. Try again, or reopen the app.',
    deleteAll: 'Delete all',
    deleteAllTitle: 'Delete all assessments?',
    deleteAllBody:
      'This removes every finished exam, the exam in progress, saved checklists and cached PDFs. Your settings stay.',
    deleteAllAgainTitle: 'Delete them for good?',
    deleteAllAgainBody: 'There is no backup, and this cannot be undone.',
  },
  contraindications: {
    title: 'Contraindications',
    threshold: 'Definition and threshold',
    guidelineClass: 'In the 2026 AHA/ASA guideline',
    rationale: 'Why it weighs against thrombolysis',
    management: 'Management',
    alternatives: 'Alternatives',
  },
  checklist: {
    title: 'Thrombectomy checklist',
    answers: { yes: 'Yes', no: 'No', unknown: 'Unknown' },
    info: 'More information',
    met: 'Criteria met',
    notMet: (criteria: string): string => `Not met: ${criteria}`,
    incomplete: 'Incomplete',
    fromTotal: (total: number): string => `Set by this exam’s total: ${total}`,
    saved: 'Each answer is saved with this exam.',
    notSaved:
      'These answers are not saved. To keep a checklist, open it from a result.',
    loadFailed:
      'The checklist saved with this exam could not be read. Answering here replaces it.',
  },
  about: {
    title: 'About',
    language: 'Language',
    appVersion: (version: string): string => `App version ${version}`,
    notice: 'Disclaimer',
    translation:
      'The Spanish is this app’s own translation and has not been validated.',
    font: 'Set in Public Sans, under the SIL Open Font License 1.1.',
  },
};
