import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useDiscardGuard } from './useDiscardGuard.ts'

/** Asks before a screen with changes is left. Returns a function that leaves without asking. */
export function useFormExit(hasChanges: boolean): () => void {
  const navigation = useNavigation()
  const guardDiscard = useDiscardGuard(hasChanges)
  const [isFinished, setIsFinished] = useState(false)
  usePreventRemove(
    hasChanges && !isFinished,
    ({ data }) => void guardDiscard(() => navigation.dispatch(data.action))
  )
  useEffect(() => {
    if (isFinished) navigation.goBack()
  }, [isFinished, navigation])
  return () => setIsFinished(true)
}
