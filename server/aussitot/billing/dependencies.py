from typing import Annotated

from fastapi import Depends, Request

from aussitot.billing.purchases import PurchaseVerifier


async def get_purchase_verifier(request: Request) -> PurchaseVerifier:
    purchase_verifier: PurchaseVerifier = request.app.state.services.purchase_verifier
    return purchase_verifier


PurchaseVerifierDep = Annotated[PurchaseVerifier, Depends(get_purchase_verifier)]
