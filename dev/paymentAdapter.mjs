// The PAYMENT_ADAPTER for a server that runs apart from the stand-in gateway.

/** @type {(action: string) => (request: unknown) => Promise<any>} */
const ask = (action) => async (request) => {
  const response = await fetch(`${process.env.LOCAL_GATEWAY_URL}/${action}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(request),
  })
  if (!response.ok) throw new Error(await response.text())
  return response.json()
}

export default { charge: ask('charge'), lookup: ask('lookup'), refund: ask('refund') }
