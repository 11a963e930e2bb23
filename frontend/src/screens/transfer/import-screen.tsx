import { useState } from 'react';
import { Button } from '@/components/button';
import { Card, Section } from '@/components/card';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { reviewImport, type ImportReview } from '@/db/functions/import-review';
import { readOnce } from '@/hooks/use-read';
import { pickFile } from '@/platform/files';
import { useTerms } from '@/stores/settings';
import type { ImportReport } from '@/transfer/import-report';
import { APP_NAMES, type ImportedSystem } from '@/transfer/imported-system';
import { readExport } from '@/transfer/read-export';
import { ExportPreview } from './export-preview';
import { ImportReportView } from './import-report-view';
import { JobScreen } from './job-screen';
import { useJob } from './use-job';

type Step =
  | { name: 'pick' }
  | { name: 'export'; system: ImportedSystem; review: ImportReview }
  | { name: 'report'; report: ImportReport };

const SOURCES = [
  ['A backup of this app', 'Merge it in, or replace what is here'],
  [APP_NAMES.simplyplural, 'The JSON data export'],
  [APP_NAMES.pluralkit, 'The file from pk;export'],
  [APP_NAMES.octocon, 'The full export, not the one for PluralKit'],
  [APP_NAMES.tupperbox, 'The file from tul!export'],
  [APP_NAMES.ampersand, 'The JSON export'],
  [APP_NAMES.pluralport, 'JSON or ZIP, also called OpenPlural'],
] as const;

export function ImportScreen() {
  const t = useTerms();
  const job = useJob();
  const [step, setStep] = useState<Step>({ name: 'pick' });
  const startOver = () => setStep({ name: 'pick' });

  const pick = () =>
    job.run('The file could not be read.', async (onProgress) => {
      const file = await pickFile();
      if (!file) return;
      onProgress({ label: 'Reading the file', done: 0 });
      try {
        const system = await readExport(file);
        setStep({ name: 'export', system, review: await readOnce(reviewImport, { system }) });
      } finally {
        file.discard();
      }
    });

  if (step.name === 'export') {
    return <ExportPreview {...step} onBack={startOver} onDone={(report) => setStep({ name: 'report', report })} />;
  }
  if (step.name === 'report') return <ImportReportView report={step.report} />;
  return (
    <JobScreen job={job} title="Import" footer={<Button icon="folder-open-outline" label="Choose a file" onPress={pick} />}>
      <Text tone="muted" className="px-1">
        Bring in your {t.alters} and your whole {t.front} history. The file is read on this device, and you see what is in it
        before anything changes.
      </Text>
      <Section title="What can be read">
        <Card flush>
          {SOURCES.map(([title, subtitle]) => (
            <Row key={title} title={title} subtitle={subtitle} />
          ))}
        </Card>
      </Section>
    </JobScreen>
  );
}
