<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="../assets/icon.png" />
    <title>Frete Firme</title>
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" lang="en"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
