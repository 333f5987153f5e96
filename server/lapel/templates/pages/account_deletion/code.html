{% extends "pages/account_deletion/base.html" %}
{% block action %}/delete-account/confirmation{% endblock %}
{% block fields %}
  <p>We sent a code to <strong>{{ email }}</strong>. It works for 15 minutes.</p>
  <input type="hidden" name="email" value="{{ email }}">
  <label>
    6-digit code
    <input name="verificationCode" inputmode="numeric" autocomplete="one-time-code" maxlength="20" required autofocus>
  </label>
  <label class="checkbox">
    <input type="checkbox" name="erasesMessages" value="true"{{ " checked" if erases_messages else "" }}>
    Also delete my messages and photos
  </label>
  <button class="button destructive">Delete forever</button>
  <a class="button muted" href="/delete-account">Start again</a>
{% endblock %}
