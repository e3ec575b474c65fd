import { z } from 'zod';
import type { BoardName } from '../../../api/generated';
import { TextFieldDialog } from '../../../components/TextFieldDialog';

const NAME_MAX_LENGTH = 60;

const boardNameSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give the board a name.')
    .max(NAME_MAX_LENGTH, `Keep the name to ${NAME_MAX_LENGTH} characters.`),
});

interface BoardNameDialogProps {
  title: string;
  confirmLabel: string;
  initialName?: string;
  onSubmit: (values: BoardName) => Promise<void>;
  onCancel: () => void;
}

export function BoardNameDialog({ initialName = '', ...dialogProps }: BoardNameDialogProps) {
  return (
    <TextFieldDialog
      {...dialogProps}
      field={{ name: 'name', label: 'Board name', placeholder: 'Crew or client' }}
      schema={boardNameSchema}
      initialValues={{ name: initialName }}
    />
  );
}
