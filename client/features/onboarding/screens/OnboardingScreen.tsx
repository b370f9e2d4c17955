import { useState } from 'react';

import { NameStep } from '../components/NameStep';
import { TradeStep } from '../components/TradeStep';

export function OnboardingScreen() {
  const [step, setStep] = useState<'name' | 'trade'>('name');
  const [companyName, setCompanyName] = useState('');

  function handleNameSubmit(name: string) {
    setCompanyName(name);
    setStep('trade');
  }

  return step === 'name' ? (
    <NameStep initialName={companyName} onSubmit={handleNameSubmit} />
  ) : (
    <TradeStep companyName={companyName} onBack={() => setStep('name')} />
  );
}
