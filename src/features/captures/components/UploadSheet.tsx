import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { PropsWithChildren } from 'react';
import { FailureBanner } from '../../../components/FailureBanner';
import { Banner, Sheet } from '../../../components/ui';
import type { Submission } from '../../../hooks/useSubmission';

export type UploadState = Partial<Pick<Submission<never>, 'isPending' | 'failure'>>;

interface UploadSheetProps extends PropsWithChildren {
  title: string;
  upload?: UploadState;
  onClose: () => void;
}

/** A sheet that pins the state of `upload` below its list, which may be scrolled far down. */
export function UploadSheet({ upload, ...sheetProps }: UploadSheetProps) {
  const status = upload?.isPending ? (
    <Banner tone="primary" icon={CloudUpload} message="Attaching…" />
  ) : (
    upload?.failure && <FailureBanner title="Not attached" message={upload.failure.message} />
  );
  return <Sheet visible footer={status} {...sheetProps} />;
}
