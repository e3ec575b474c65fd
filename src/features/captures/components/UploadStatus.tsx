import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { FailureBanner } from '../../../components/FailureBanner';
import { Banner } from '../../../components/ui';
import type { Submission } from '../../../hooks/useSubmission';

export type UploadState = Partial<Pick<Submission<never>, 'isPending' | 'failure'>>;

export function UploadStatus({ isPending, failure }: UploadState) {
  return isPending ? (
    <Banner tone="primary" icon={CloudUpload} message="Attaching…" />
  ) : (
    <FailureBanner title="Not attached" message={failure?.message} />
  );
}
