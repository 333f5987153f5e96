{# Some mail clients support only tables and inline styles. #}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
    {# For the Markdown of a post, which has no inline styles. #}
    <style>h1, h2, h3 { font-size: 17px; } a { color: #24375C; } ul, ol { padding-left: 22px; }</style>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #F4F6FA; color: #16233F; font: 15px/22px 'Plus Jakarta Sans', -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 560px; table-layout: fixed; overflow-wrap: anywhere;">
      <tr>
        <td style="padding: 22px 28px; background: #24375C; border-bottom: 4px solid #F2C14E; border-radius: 20px 20px 0 0; color: #FFFFFF; font-size: 17px; font-weight: 700;">
          {% if organization.logo_url %}
          <img src="{{ public_url }}{{ organization.logo_url }}" alt="" width="36" height="36" style="display: block; margin-bottom: 10px; border-radius: 50%;">
          {% endif %}
          {{ organization.name }}
        </td>
      </tr>
      <tr>
        <td style="padding: 28px; background: #FFFFFF; border-radius: 0 0 20px 20px;">
          <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 28px;">{% block heading %}{{ subject }}{% endblock %}</h1>
          {% block content %}{% endblock %}
        </td>
      </tr>
      <tr>
        <td align="center" style="padding: 8px 28px; color: #586784; font-size: 13px;">
          {% if organization.support_email %}
          <p>Questions? Write to {{ organization.support_email }}.</p>
          {% endif %}
          {% if unsubscribe_path %}
          <p><a href="{{ public_url }}{{ unsubscribe_path }}" style="color: #586784;">Unsubscribe</a></p>
          {% endif %}
        </td>
      </tr>
    </table>
  </body>
</html>
