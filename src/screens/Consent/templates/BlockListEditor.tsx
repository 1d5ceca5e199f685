import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BLOCK_KINDS, BlockInput } from './BlockInput';
import { insertItem, removeItem, replaceItem } from './listEdits';
import { Pill, PillRow } from '../../../components/Pill';
import type { ConsentBlock, ConsentBlockKind } from '../../../services/api';

interface BlockListEditorProps {
  blocks: ConsentBlock[];
  getError(text: string): string | undefined;
  onChange(blocks: ConsentBlock[]): void;
}

export function BlockListEditor({
  blocks,
  getError,
  onChange,
}: BlockListEditorProps) {
  const { t } = useTranslation();
  const [activeIndex, setActiveIndex] = useState(0);

  function addBlock(kind: ConsentBlockKind) {
    onChange([...blocks, { kind, text: '', bold: false }]);
    setActiveIndex(blocks.length);
  }

  function moveBlock(block: ConsentBlock, fromIndex: number, toIndex: number) {
    onChange(insertItem(removeItem(blocks, fromIndex), toIndex, block));
    setActiveIndex(toIndex);
  }

  function removeBlock(index: number) {
    onChange(removeItem(blocks, index));
    // With no toolbar in the same position, a double tap cannot remove the next block too.
    setActiveIndex(-1);
  }

  return (
    <>
      {blocks.map((block, index) => (
        <BlockInput
          key={index}
          block={block}
          blockNumber={index + 1}
          error={getError(block.text)}
          isActive={index === activeIndex}
          onActivate={() => setActiveIndex(index)}
          onChange={edited => onChange(replaceItem(blocks, index, edited))}
          onMoveUp={
            index > 0 ? () => moveBlock(block, index, index - 1) : undefined
          }
          onMoveDown={
            index < blocks.length - 1
              ? () => moveBlock(block, index, index + 1)
              : undefined
          }
          onRemove={() => removeBlock(index)}
        />
      ))}
      <PillRow>
        {BLOCK_KINDS.map(kind => (
          <Pill
            key={kind}
            label={t(`consent.editor.add.${kind}`)}
            onPress={() => addBlock(kind)}
          />
        ))}
      </PillRow>
    </>
  );
}
