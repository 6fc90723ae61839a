{# Tables and inline styles, because mail clients drop style sheets and modern layout. #}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light only">
  <title>{{ subject }}</title>
  {% block head %}{% endblock %}
</head>
<body style="margin:0;background:#F6F7FB;color:#0F172A;font-family:-apple-system,'Segoe UI',Inter,Roboto,Helvetica,Arial,sans-serif">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    <tr>
      <td align="center" style="padding:24px 12px">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;font-size:15px;line-height:22px;overflow-wrap:anywhere">
          <tr>
            <td align="center" style="padding:32px 24px;background:#0F0F0F;border-radius:22px 22px 0 0;color:#FFFFFF">
              <h1 style="margin:0;color:#E6CB85;font:700 26px/32px Georgia,'Times New Roman',serif">{% block title %}{% endblock %}</h1>
              {% block banner %}{% endblock %}
            </td>
          </tr>
          <tr>
            <td style="padding:24px;background:#FFFFFF;border:1px solid #E2E6EE;border-top:0;border-radius:0 0 22px 22px">
              {% block content %}{% endblock %}
            </td>
          </tr>
          <tr>
            <td align="center" style="padding:16px 24px;color:#56647A;font-size:13px;line-height:19px">
              {% block footer %}{% endblock %}
            </td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
