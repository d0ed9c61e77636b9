import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  answers?: { label: string; danger?: boolean; onPress: () => unknown }[];
}

const AskContext = createContext<(question: Question) => void>(() => undefined);

/** Shows a confirmation, a menu or a message. `Alert` would do nothing on the web. */
export const useAsk = (): ((question: Question) => void) => use(AskContext);

export function QuestionHost({ children }: { children: ReactNode }): ReactNode {
  const [question, setQuestion] = useState<Question>();
  const close = useCallback(() => setQuestion(undefined), []);
  return (
    <AskContext value={setQuestion}>
      {children}
      {question && (
        <Sheet title={question.title} onClose={close}>
          {!!question.message && <Text>{question.message}</Text>}
          {question.answers?.map(({ label, danger, onPress }) => (
            <Button
              key={label}
              label={label}
              look={danger ? 'danger' : 'soft'}
              onPress={() => {
                close();
                return onPress();
              }}
            />
          ))}
        </Sheet>
      )}
    </AskContext>
  );
}
