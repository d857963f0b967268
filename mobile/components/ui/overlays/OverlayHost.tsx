import { useEffect, useState } from 'react';
import { addOverlayHost, type Menu, type Question } from '@/services/overlays';
import { MenuRow } from '../controls/Menu';
import { Dialog } from './Dialog';
import { SheetFrame } from './SheetFrame';
import { Toasts } from './Toasts';

type Request = { id: number } & (
  { question: Question; answer: (yes: boolean) => void } | { menu: Menu }
);

let lastId = 0;

/** Shows what `confirm`, `showActions` and `showToast` ask for. Any Modal of your own needs one. */
export function OverlayHost() {
  const [queue, setQueue] = useState<Request[]>([]);

  useEffect(() => {
    const add = (request: Request) => setQueue((waiting) => [...waiting, request]);
    return addOverlayHost({
      ask: (question) => new Promise((answer) => add({ id: ++lastId, question, answer })),
      showMenu: (menu) => add({ id: ++lastId, menu }),
    });
  }, []);

  const [request] = queue;
  return (
    <>
      {request && (
        <Prompt key={request.id} request={request} onDone={() => setQueue((all) => all.slice(1))} />
      )}
      <Toasts />
    </>
  );
}

function Prompt({ request, onDone }: { request: Request; onDone: () => void }) {
  const [choice, setChoice] = useState<{ run?: () => void }>();
  const choose = (run?: () => void) => setChoice((earlier) => earlier ?? { run });
  const overlay = {
    visible: !choice,
    onClosed: () => {
      onDone();
      choice?.run?.();
    },
  };

  if ('question' in request) {
    return (
      <Dialog
        {...overlay}
        {...request.question}
        onClose={() => choose(() => request.answer(false))}
        onConfirm={() => choose(() => request.answer(true))}
      />
    );
  }
  return (
    <SheetFrame {...overlay} title={request.menu.title} padded={false} onClose={() => choose()}>
      {request.menu.actions.map(({ onPress, ...action }) => (
        <MenuRow key={action.label} {...action} trailing={null} onPress={() => choose(onPress)} />
      ))}
    </SheetFrame>
  );
}
